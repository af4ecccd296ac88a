import { useTranslation } from 'react-i18next';

import { Button, Row, Screen, WizardSteps } from '../../../components/ui';

/** The frame of a step. `action` has the props of its main button. */
export function StepScreen({ wizard, title, action, children }) {
  const { t } = useTranslation();
  const { subtitle, names, current, skipped, next, back } = wizard;

  return (
    <Screen
      centered
      title={title}
      subtitle={subtitle}
      onBack={back}
      header={
        names.length > 1 && (
          <WizardSteps steps={names} current={current} skipped={skipped} />
        )
      }
      footer={
        <Row>
          <Button variant="outline" label={t('Not now')} onPress={next} />
          <Button flex {...action} />
        </Row>
      }
    >
      {children}
    </Screen>
  );
}
