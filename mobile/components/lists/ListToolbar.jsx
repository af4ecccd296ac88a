import { useLayout } from '../../hooks/ui';
import { IconButton, Row, SearchBar, Stack } from '../ui';

/** A search as wide as the list under it, with chips beside it or below. */
export function ListToolbar({
  list,
  listWidth,
  placeholder,
  action,
  children,
}) {
  const { isWide } = useLayout();

  return (
    <Stack
      gap={isWide ? 'xl' : 'md'}
      style={isWide && { flexDirection: 'row', alignItems: 'center' }}
    >
      <Row gap="sm" style={isWide && { width: listWidth, maxWidth: '46%' }}>
        <Stack flex>
          <SearchBar
            value={list.text}
            onChange={list.setText}
            placeholder={placeholder}
          />
        </Stack>

        {action && <IconButton variant="tinted" {...action} />}
      </Row>

      {children}
    </Stack>
  );
}
