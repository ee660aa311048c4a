import type { ReactElement } from 'react';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SectionHeader } from './SectionHeader';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoteListProps {
  title: string;
  notes: readonly { icon: IconName; title: string; text: string }[];
}

/** A titled card of short explanations. Each takes focus, so that a keyboard can scroll to it. */
export function NoteList({ title, notes }: NoteListProps): ReactElement {
  return (
    <Column>
      <SectionHeader title={title} />
      <Card>
        <Column gap="md">
          {notes.map((note) => (
            <Row key={note.title} accessible tabIndex={0} gap="ms" align="flex-start">
              <IconCircle icon={note.icon} tone="info" size={36} />
              <Column gap="none" isFlexible>
                <Text variant="bodyStrong">{note.title}</Text>
                <Text variant="label" weight="medium" color="muted">
                  {note.text}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Column>
  );
}
