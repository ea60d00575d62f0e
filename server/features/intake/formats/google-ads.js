const LONG_IDS = /("(?:lead|form|campaign|adgroup|creative|asset_group)_id"\s*:\s*)(\d+)(?=\s*[,}])/g;
const KNOWN_COLUMNS = [
  'FULL_NAME',
  'FIRST_NAME',
  'LAST_NAME',
  'PHONE_NUMBER',
  'WORK_PHONE',
  'EMAIL',
  'WORK_EMAIL',
  'REGION',
  'VEHICLE_MODEL',
];

/** Reads the webhook from its JSON text, since Google's 64-bit ids do not fit a JavaScript number. */
export function readGoogleLead(json) {
  const { google_key: _key, ...lead } = JSON.parse(json.trim().replace(LONG_IDS, '$1"$2"'));
  const columns = [lead.user_column_data]
    .flat()
    .filter((column) => typeof column?.string_value === 'string' && column.string_value);
  const answer = (id) => columns.find((column) => column.column_id === id)?.string_value;
  const otherAnswers = columns
    .filter((column) => !KNOWN_COLUMNS.includes(column.column_id))
    .map((column) => [
      [column.column_name, column.column_id].find((label) => typeof label === 'string'),
      column.string_value,
    ])
    .map((parts) => parts.filter(Boolean).join(': '));

  return {
    format: 'google',
    original: lead,
    isTest: [true, 'true'].includes(lead.is_test),
    fields: {
      externalId: lead.lead_id,
      name: answer('FULL_NAME') ?? [answer('FIRST_NAME'), answer('LAST_NAME')].filter(Boolean).join(' '),
      phone: answer('PHONE_NUMBER'),
      otherPhones: answer('WORK_PHONE'),
      email: answer('EMAIL') ?? answer('WORK_EMAIL'),
      region: answer('REGION'),
      model: answer('VEHICLE_MODEL'),
      campaign: lead.campaign_id,
      notes: otherAnswers.join('\n'),
    },
  };
}
