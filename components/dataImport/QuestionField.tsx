import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components/ui';
import { type DateOrder, parseDate } from '@/domain/dataImport/dateCells';
import { listChoices, type Question } from '@/domain/dataImport/questions';
import type { Table } from '@/domain/dataImport/table';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

interface QuestionFieldProps {
  table: Table;
  question: Question;
  answer: string | null;
  isSubmitted: boolean;
  onAnswer(answer: string): void;
}

/** Each choice shows what the file's own example would mean. None is preselected. */
export function QuestionField(props: QuestionFieldProps): ReactElement {
  const { table, question, answer, isSubmitted, onAnswer } = props;
  const { t } = useTranslation('dataImport');
  const { formatDate } = useFormat();
  const today = useToday();

  function formatChoice(choice: string): string {
    switch (question.topic) {
      case 'units':
        return choice;
      case 'basis':
        return t(choice === 'per100g' ? 'questions.per100g' : 'questions.perServing');
      case 'dateOrder': {
        const date = parseDate(question.example, choice as DateOrder, today);
        return date ? formatDate(date) : choice;
      }
      case 'decimalSeparator': {
        const [whole, rest] = question.example.split(/[.,]/);
        return question.example.includes(choice)
          ? t('questions.decimal', { whole, next: Number(whole) + 1 })
          : `${whole}${rest}`;
      }
    }
  }

  const column = 'column' in question ? table.headers[question.column]?.text : undefined;
  const label = t(`questions.${question.topic}`, { replace: { ...question, column } });
  return (
    <Field label={label} error={isSubmitted && !answer ? t('columns.unanswered') : undefined}>
      <ChipGroup
        label={label}
        options={listChoices(question).map((value) => ({ value, label: formatChoice(value) }))}
        value={answer}
        onChange={onAnswer}
      />
    </Field>
  );
}
