import { bestAnswers } from '@curbloop/domain/help';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerRow } from '../../components/help';
import { EmptyState, Menu, SearchBar, Stack } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useScreens } from '../../hooks/navigation';
import { TOPICS_BY_ROLE } from './answers';

function useTopics(search) {
  const { t } = useTranslation();
  const { role, services } = useMe();
  const topics = TOPICS_BY_ROLE[role];

  const found = bestAnswers(
    topics
      .flatMap(({ answers }) => answers)
      .filter(({ needs }) => !needs || services[needs]),
    ({ question, answer }) => `${t(question)} ${t(answer)}`,
    search,
  );
  const fits = (entry) => found.includes(entry);

  return topics
    .map((topic) => ({ ...topic, answers: topic.answers.filter(fits) }))
    .filter(({ answers }) => answers.length > 0);
}

export function Answers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screens = useScreens();
  const [search, setSearch] = useState('');
  const topics = useTopics(search);

  function wayTo({ screen, params }) {
    const target = screens.find(({ name }) => name === screen);

    return (
      target && {
        label: t('Go to {{screen}}', { screen: t(target.title) }),
        onPress: () => navigation.navigate(screen, params),
      }
    );
  }

  return (
    <Stack>
      <SearchBar
        value={search}
        placeholder={t('Search the answers')}
        onChange={setSearch}
      />

      {topics.map(({ title, answers }) => (
        <Menu key={title} title={t(title)}>
          {answers.map((entry) => (
            <AnswerRow
              key={entry.question}
              question={t(entry.question)}
              answer={t(entry.answer)}
              action={wayTo(entry)}
            />
          ))}
        </Menu>
      ))}

      {topics.length === 0 && (
        <EmptyState
          compact
          icon="text-search"
          title={t('No answer has those words')}
          message={t('Try fewer words, or different ones.')}
        />
      )}
    </Stack>
  );
}
