import { Text } from '../ui/Text';

export function FieldGroupTitle({ title }: { title: string }) {
  return (
    <Text variant="label" color="secondaryText" role="heading">
      {title}
    </Text>
  );
}
