import { msg } from '@curbloop/domain/language';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components/ui';
import { useCardUpdate } from '../../hooks/billing';
import { useFormat, useMe } from '../../hooks/data';
import { useOwnChecklist } from '../../hooks/onboarding';
import { CardStep } from './setup/CardStep';
import { Finish } from './setup/Finish';
import { PinStep } from './setup/PinStep';
import { PlacementStep } from './setup/PlacementStep';
import { TextsStep } from './setup/TextsStep';

const STEPS = {
  card: { name: msg('Card'), Step: CardStep },
  placementNote: { name: msg('Bins'), Step: PlacementStep },
  pin: { name: msg('Map'), Step: PinStep },
  texts: { name: msg('Texts'), Step: TextsStep },
};

const missingFrom = ({ tasks, offersTexts }) =>
  offersTexts ? [...tasks, 'texts'] : tasks;

/** A step ends when the records show it done, or when it is passed over. */
function Wizard({ checklist, card }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const format = useFormat();
  const [steps, setSteps] = useState(missingFrom(checklist));
  const [passed, setPassed] = useState([]);

  const { customer, isNew, cleanedOn, nextVisit, tasks } = checklist;
  const step = steps.find(
    (name) => missingFrom(checklist).includes(name) && !passed.includes(name),
  );

  function restart() {
    setSteps(tasks);
    setPassed([]);
  }

  if (!step) return <Finish checklist={checklist} onRestart={restart} />;

  const { Step } = STEPS[step];
  const wizard = {
    subtitle:
      isNew && !cleanedOn && nextVisit
        ? t('First clean: {{date}}', { date: format.date(nextVisit, 'medium') })
        : company.name,
    names: steps.map((name) => t(STEPS[name].name)),
    current: steps.indexOf(step),
    skipped: passed.map((name) => steps.indexOf(name)),
    next: () => setPassed([...passed, step]),
    back: passed.length > 0 ? () => setPassed(passed.slice(0, -1)) : undefined,
  };

  return <Step wizard={wizard} customer={customer} card={card} />;
}

export function Setup() {
  const { t } = useTranslation();
  const checklist = useOwnChecklist();
  const card = useCardUpdate(useMe().customerId);

  if (checklist.data) return <Wizard checklist={checklist.data} card={card} />;

  return (
    <Screen centered title={t('Finish setting up')}>
      <QueryState query={checklist} />
    </Screen>
  );
}
