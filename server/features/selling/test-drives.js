import { after, MINUTE } from '../../../domain/calendar.js';
import { averageScore } from '../../../domain/test-drive.js';
import { findRow, insertRow, updateRow } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { sendSms } from '../calls/sms.js';
import { checkFile, saveFile } from '../files/files.js';
import { markContact } from '../leads/follow-ups.js';
import { readTerms } from './catalogue.js';
import { addCustomerLink } from './customer-links.js';
import { addSaleRecord, changeSaleRecord, noteSale, requireLeadInStore } from './sale-records.js';
import { lockVehicleInStock } from './vehicles.js';

const SLOT_MS = 30 * MINUTE;
const SIGNATURE_BYTES = 512 * 1024;
const NOT_NOW = {
  booked: 'The agreement has not been signed yet',
  signed: 'The agreement has already been signed',
  rated: 'This test drive has already been rated',
  cancelled: 'This test drive was cancelled',
};

async function noteDrive(batch, lead, drive, type, details, contact) {
  const { model } = await findRow(batch.tx, 'vehicles', drive.vehicleId);
  noteSale(batch, lead, drive, type, { kind: drive.kind, model, ...details }, { testDriveId: drive.id, ...contact });
}

/** Runs `steps` on a test drive that must have the given status. */
function changeDrive(tx, actor, id, status, steps) {
  return changeSaleRecord(tx, actor, 'testDrives', id, (drive, batch, lead) => {
    if (drive.status !== status) throw conflict('illegal_move', NOT_NOW[drive.status], { status: drive.status });
    return steps(drive, batch, lead);
  });
}

async function requireFreeSlot(tx, vehicleId, at) {
  const clash = await tx
    .selectFrom('testDrives')
    .select('id')
    .where((eb) => eb.and({ vehicleId, status: 'booked' }))
    .where('at', '>', after(at, -SLOT_MS))
    .where('at', '<', after(at, SLOT_MS))
    .executeTakeFirst();
  const message = 'This vehicle is booked within half an hour of that time';
  if (clash) throw conflict('vehicle_booked', message, { fields: { at: message } });
}

/** Gives the test drive's id. */
export function bookTestDrive(tx, caller, { leadId, vehicleId, kind, at }) {
  return addSaleRecord(tx, caller, leadId, async (draft, batch, lead) => {
    const contact = markContact(batch, lead);
    await lockVehicleInStock(tx, caller, vehicleId, lead.storeId);
    await requireFreeSlot(tx, vehicleId, at);
    const drive = await insertRow(tx, 'testDrives', { ...draft, vehicleId, kind, at });
    await noteDrive(batch, lead, drive, 'test_drive.booked', { bookedFor: at }, contact);
    return drive.id;
  });
}

export function cancelTestDrive(tx, caller, id) {
  return changeDrive(tx, caller, id, 'booked', async (drive, batch, lead) => {
    await updateRow(tx, 'testDrives', id, { status: 'cancelled' });
    await noteDrive(batch, lead, drive, 'test_drive.cancelled');
  });
}

export function checkSignature(dataUri) {
  const bytes = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  return checkFile(bytes, { types: ['image/png'], maxBytes: SIGNATURE_BYTES, field: 'signature' });
}

/** `terms` are the words that the customer was shown. The agreement keeps them, whatever changes later. */
export function signTestDrive(tx, caller, id, { terms, licenceNo, signature }) {
  return changeDrive(tx, caller, id, 'booked', async (drive, batch, lead) => {
    requireLeadInStore(lead, drive);
    if (drive.kind === 'drive' && !licenceNo) throw invalid({ licenceNo: 'Required' });
    if (terms !== (await readTerms(tx)).terms)
      throw conflict('terms_changed', 'The wording has just changed. Ask the customer to read it again.');
    const { model, trim, colour, vin } = await lockVehicleInStock(tx, caller, drive.vehicleId, drive.storeId);

    const contact = markContact(batch, lead);
    lead.testDrives += 1;
    const agreement = {
      terms,
      customerName: lead.name,
      storeName: batch.rules.stores.get(drive.storeId).name,
      witnessName: (await findRow(tx, 'users', caller.id)).name,
      vehicle: `${model} ${trim}, ${colour}`,
      vin,
    };
    const signatureId = await saveFile(tx, signature);
    await updateRow(tx, 'testDrives', id, { status: 'signed', licenceNo, signatureId, agreement, signedAt: batch.now });
    await noteDrive(batch, lead, drive, 'test_drive.started', {}, contact);
  });
}

export function rateTestDrive(tx, actor, id, { satisfaction }) {
  return changeDrive(tx, actor, id, 'signed', async (drive, batch, lead) => {
    await updateRow(tx, 'testDrives', id, { status: 'rated', satisfaction });
    await noteDrive(batch, lead, drive, 'test_drive.rated', { satisfaction, score: averageScore(satisfaction) });
  });
}

/** Gives the link, having also sent it through the store's work number if `bySms`. */
export function sendSurvey(tx, caller, id, { publicUrl, bySms }) {
  return changeDrive(tx, caller, id, 'signed', async (drive, batch, lead) => {
    requireLeadInStore(lead, drive);
    const link = await addCustomerLink(tx, 'survey', drive, publicUrl);
    if (bySms) {
      const text = `${batch.rules.stores.get(drive.storeId).name}: how was your test ${drive.kind}? ${link.url}`;
      await sendSms(tx, caller, { lead, text, about: 'questionnaire' });
    } else {
      await noteDrive(batch, lead, drive, 'test_drive.survey_sent');
    }
    return link;
  });
}
