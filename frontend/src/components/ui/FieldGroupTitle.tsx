import { Text } from './Text';

export function FieldGroupTitle({ title }: { title: string }) {
  return (
    <Text variant="label" color="secondaryText" role="heading">
      {title}
    </Text>
  );
}
