import { Card } from '../layout/Card';
import { Text } from '../primitives/Text';

/** Stands in for the content of an empty section. */
export function SectionNote({ text }: { text: string }) {
  return (
    <Card>
      <Text variant="small" color="muted" align="center">
        {text}
      </Text>
    </Card>
  );
}
