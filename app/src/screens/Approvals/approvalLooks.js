export const APPROVAL_LOOKS = {
  pending: { icon: 'hourglass', tone: 'orange' },
  approved: { icon: 'checkmark-circle', tone: 'green' },
  rejected: { icon: 'close-circle', tone: 'red' },
  decided: { icon: 'checkmark-circle', tone: 'grey' },
};
