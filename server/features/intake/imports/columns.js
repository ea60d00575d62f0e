import { valuesOf } from '../../../platform/spreadsheets/read.js';

const names = (text) => text.split(', ');

/** The usual headings of each field, likeliest first. Case, accents, spaces and punctuation do not count. */
export const LEAD_COLUMNS = {
  firstName: names('first name, given name, forename, first, vorname, prénom'),
  lastName: names('last name, surname, family name, last, nachname, nom de famille, apellido, apellidos'),
  name: names(
    'full name, customer name, name, lead name, contact name, client name, customer, client, kunde, nom complet, nom, nombre completo, nombre, nome, 姓名, 客户姓名',
  ),
  phone: names(
    'phone, phone number, phone no, mobile, mobile phone, mobile number, mobile no, cell, cell phone, cell number, telephone, telephone number, tel, tel no, primary phone, customer phone, contact phone, contact number, phone 1, home phone, work phone, telefon, telefonnummer, handy, teléfono, telefone, telefono, portable, móvil, 手机号, 手机, 手机号码, 电话',
  ),
  otherPhones: names(
    'other phones, other phone, phone, phone 2, second phone, secondary phone, alternate phone, alt phone, mobile, mobile phone, mobile number, cell, cell phone, home phone, work phone, work phone number, handy',
  ),
  email: names(
    'email, email address, customer email, contact email, mail, work email, email adresse, courriel, correo, correo electrónico, 邮箱',
  ),
  model: names(
    'model, intended model, vehicle model, car model, model of interest, vehicle of interest, vehicle, car, modell, modèle, modelo, 车型, 意向车型',
  ),
  budget: names('budget, max budget, presupuesto, 预算'),
  region: names('region, state, province, territory, area, bundesland, 地区, 区域'),
  notes: names(
    'notes, note, comments, comment, remarks, message, description, notizen, bemerkung, commentaire, notas, 备注',
  ),
  campaign: names('campaign, campaign name, utm campaign, kampagne, campagne, campaña'),
  tags: names('tags, tag, labels'),
  consent: names('consent, opt in, marketing consent, may call, einwilligung'),
  externalId: names('external id, lead id, id'),
};

export const TEMPLATE_HEADINGS = [
  'Name',
  'Phone',
  'Email',
  'Model',
  'Budget',
  'Region',
  'Notes',
  'Campaign',
  'Consent',
  'External ID',
];

const META_TEST_ANSWER = '<test lead:';

export function submissionOf(row, mapping) {
  const { firstName, lastName, ...fields } = valuesOf(row, mapping);
  // Beside a first name, a column called "Name" or "Nom" may hold only the last name.
  const isWhole = fields.name && (!firstName || fields.name.includes(firstName));
  if (!isWhole) fields.name = [firstName, lastName ?? fields.name].filter(Boolean).join(' ');
  // Meta's download marks the kind of each value.
  fields.phone &&= fields.phone.replace(/^p:/, '');
  fields.externalId &&= fields.externalId.replace(/^l:/, '');

  const submission = { format: 'file', rowNumber: row.number, fields, original: row.cells };
  if (row.isRagged) {
    submission.problem =
      'The row has more cells than there are headings. Put quotation marks around a value that holds the separator';
  }
  if (fields.phone?.startsWith(META_TEST_ANSWER)) submission.problem = 'A test lead from Meta';
  return submission;
}
