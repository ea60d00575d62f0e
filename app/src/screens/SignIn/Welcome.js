import { View } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';

export const Welcome = ({ title, prompt }) => (
  <View>
    <Text variant="figure" color={colors.primary} role="heading" aria-level={2}>
      {title}
    </Text>
    <Text color={colors.muted}>{prompt}</Text>
  </View>
);
