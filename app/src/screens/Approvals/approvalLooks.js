export const APPROVAL_LOOKS = {
  pending: { icon: 'hourglass', tone: 'orange' },
  approved: { icon: 'checkmark-circle', tone: 'green' },
  rejected: { icon: 'close-circle', tone: 'red' },
  decided: { icon: 'checkmark-circle', tone: 'grey' },
};

export const TYPE_TONES = { transfer: 'purple', discount: 'orange', order: 'blue' };
