export {
  OnHeaderContext,
  ScreenFrameContext,
  useBottomClearance,
} from './contexts';

export { BulkBar } from './controls/BulkBar';
export { Button } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip, Chips } from './controls/Chips';
export { ChoiceCard } from './controls/ChoiceCard';
export { IconButton } from './controls/IconButton';
export { SearchBar } from './controls/SearchBar';
export { Segmented } from './controls/Segmented';
export { Touchable } from './controls/Touchable';

export { Avatar } from './display/Avatar';
export { Badge } from './display/Badge';
export { Banner } from './display/Banner';
export { HeaderFigures } from './display/HeaderFigures';
export { Icon } from './display/Icon';
export { IconDisc } from './display/IconDisc';
export { KeyValue } from './display/KeyValue';
export { ListRow } from './display/ListRow';
export { Logo } from './display/Logo';
export { Menu } from './display/Menu';
export { Pill } from './display/Pill';
export { ProgressBar } from './display/ProgressBar';
export { StatTile } from './display/StatTile';
export { Text } from './display/Text';
export { Timeline } from './display/Timeline';
export { Titles } from './display/Titles';
export { WizardSteps } from './display/WizardSteps';

export { CheckboxField } from './fields/CheckboxField';
export { ChipsField } from './fields/ChipsField';
export { DateField } from './fields/DateField';
export { Field } from './fields/Field';
export { Form } from './fields/Form';
export { NumberField } from './fields/NumberField';
export { PasswordField } from './fields/PasswordField';
export { SelectField } from './fields/SelectField';
export { Stepper } from './fields/Stepper';
export { SwitchField } from './fields/SwitchField';
export { TagsField } from './fields/TagsField';
export { TextField } from './fields/TextField';

export { Card } from './layout/Card';
export { Columns } from './layout/Columns';
export { Divider } from './layout/Divider';
export { Gradient } from './layout/Gradient';
export { Grid } from './layout/Grid';
export { Screen } from './layout/Screen';
export { ScrollArea } from './layout/ScrollArea';
export { Section } from './layout/Section';
export { SplitView } from './layout/SplitView';
export { Row, Stack } from './layout/Stack';
export { useMeasuredWidth } from './layout/useMeasuredWidth';
export { useSystemBack } from './layout/useSystemBack';

export { ActionMenu, ActionSheet } from './overlays/ActionMenu';
export { FeedbackHost } from './overlays/FeedbackHost';
export { FormSheet } from './overlays/FormSheet';
export { ModalLayer } from './overlays/ModalLayer';
export { Sheet } from './overlays/Sheet';

export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { QueryState } from './states/QueryState';
export { Skeleton } from './states/Skeleton';
export { Spinner } from './states/Spinner';
