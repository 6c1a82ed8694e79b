import { Card, Text } from '@/components';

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
