export const STATUS_TONES = {
  new: 'blue',
  cleansing: 'purple',
  valid: 'teal',
  following: 'orange',
  converted: 'green',
  lost: 'grey',
  invalid: 'grey',
  recalled: 'red',
};

export const RATING_TONES = { A: 'green', B: 'blue', C: 'orange', D: 'grey' };
