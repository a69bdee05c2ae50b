import Constants from 'expo-constants';

import { StackScreen } from '../../components/data/StackScreen';
import { Logo } from '../../components/illustrations/Logo';
import { openLink } from '../../components/ui/links';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { creditGroups } from '../../constants/credits';

export function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen title="About" gap="lg">
      <Stack gap="sm" align="center" padding="lg">
        <Logo size={72} />
        <Text variant="title">Farelane</Text>
        {version ? <Text color="secondaryText">Version {version}</Text> : null}
      </Stack>
      {creditGroups.map(({ title, footnote, credits }) => (
        <ListGroup key={title} title={title} footnote={footnote} dividerIndent={0}>
          {credits.map(({ name, detail, url }) => (
            <ListRow key={name} title={name} detail={detail} onPress={() => void openLink(url)} />
          ))}
        </ListGroup>
      ))}
    </StackScreen>
  );
}
