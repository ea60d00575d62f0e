import { useNavigation, useRoute } from '@react-navigation/native';

const USUAL_DAYS = 30;

/** Which of the `periods`, in days, a screen shows. It is part of the address, so it outlasts a reload. */
export function usePeriod(periods) {
  const navigation = useNavigation();
  const asked = Number(useRoute().params?.days);
  return [periods.includes(asked) ? asked : USUAL_DAYS, (days) => navigation.setParams({ days })];
}
