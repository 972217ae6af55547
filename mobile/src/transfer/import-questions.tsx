import type { Answers, FlightLog } from '@godwit/core/import';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ChoiceField } from '@/components/choice-field';
import { Text } from '@/components/text';
import { CORNERS } from '@/theme/tokens';

type Props = { log: FlightLog; answers: Answers; onAnswer: (more: Answers) => void };

/** What a file leaves open. An answer stays on show, so that it can be changed. */
export function ImportQuestions({ log: { dateQuestion, travellers }, answers, onAnswer }: Props): ReactNode {
  if (!dateQuestion && !travellers) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} size="title">
        {dateQuestion && travellers ? 'Two questions first' : 'One question first'}
      </Text>
      {dateQuestion && (
        <ChoiceField
          label={`Which day is ${dateQuestion.written}?`}
          hint="The file doesn’t show whether day or month comes first. Your answer goes for all of its dates."
          options={{ dayFirst: dateQuestion.dayFirst, monthFirst: dateQuestion.monthFirst }}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {travellers && (
        <ChoiceField
          label="Which traveller are you?"
          hint="The file holds several people’s flights. Only yours are imported."
          options={Object.fromEntries(travellers.map(({ id, name }) => [id, name]))}
          value={answers.traveller}
          onChange={(traveller) => onAnswer({ traveller })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 20, gap: 16, borderRadius: CORNERS.lead } });
