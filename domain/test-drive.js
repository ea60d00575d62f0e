/** In a `ride` the customer is a passenger, and needs no licence. */
export const DRIVE_KINDS = ['drive', 'ride'];
export const DRIVE_STATUSES = ['booked', 'signed', 'rated', 'cancelled'];

/** English sentences, which the app also uses as keys. Scores are stored in this order. */
export const SURVEY_QUESTIONS = [
  'How well did the car drive?',
  'How comfortable was it?',
  'How clean and well prepared was it?',
  'How helpful was your consultant?',
  'How likely are you to recommend us?',
];
export const SURVEY_SCORES = [1, 2, 3, 4, 5];

export const averageScore = (scores) => scores.reduce((sum, score) => sum + score, 0) / scores.length;

/** Applies until an admin enters the wording that their own lawyers want. */
export const DEFAULT_TERMS = [
  '1. If I drive, I hold a valid licence for this vehicle and am fit to drive.',
  '2. I will obey traffic laws, keep to the agreed route and follow the instructions of the store’s staff.',
  '3. I am responsible for fines that I incur, and for damage that I cause on purpose or by negligence.',
  '4. I will report any accident or damage at once.',
  '5. The store may keep my name, licence number and signature as the record of this agreement.',
].join('\n');
