import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { layout, space } from '../../constants/theme';
import { joinParts } from '../../utils/joinParts';

const ICON_SIZE = 36;

function NewBadge() {
  const { t } = useTranslation();
  return <Badge tone="blue" text={t('inbox.new')} />;
}

export function NoticeRow({ notice: { icon, tone, title, leadName, details, when, isNew }, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <TintedIcon name={icon} tone={tone} size={ICON_SIZE} />
      <View style={layout.grow}>
        <Text variant="strong">{title}</Text>
        {Boolean(details) && <Text lines={3}>{details}</Text>}
        <Text variant="caption">{joinParts(leadName, when)}</Text>
      </View>
      {isNew && <NewBadge />}
    </Card>
  );
}

export const noticeColumns = (t) => [
  { width: ICON_SIZE, cell: ({ icon, tone }) => <TintedIcon name={icon} tone={tone} size={ICON_SIZE} /> },
  { title: t('inbox.what'), flex: 5, cell: ({ title, details }) => [title, details] },
  { title: t('leads.column.customer'), flex: 3, cell: ({ leadName }) => leadName },
  { title: t('tasks.when'), flex: 2, cell: ({ when }) => when },
  { width: 48, cell: ({ isNew }) => isNew && <NewBadge /> },
];

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: space.md } });
