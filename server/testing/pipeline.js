/** Shorthand for tests of a lead's way through the pool and the stores. */
export function pipelineOf(world) {
  const { admin, db } = world;
  const one = async (user, action, { id }, fields) =>
    (await user.post(`/leads/${action}`, { leadIds: [id], ...fields })).results[0];
  const read = ({ id }) => admin.get(`/leads/${id}`);
  const addToPool = (fields) => world.addLead(admin, fields);

  async function cleanse(lead, result = 'reachable_interested') {
    await one(admin, 'cleanse', lead, { result });
    return read(lead);
  }

  return {
    one,
    read,
    addToPool,
    cleanse,
    /** A pool lead that proves valid, as it stands after the rules have had their say. */
    dispatchTo: async ({ region }, fields) => cleanse(await addToPool({ region, ...fields })),
    recall: (lead) => one(admin, 'recall', lead, { reason: 'Asked for another store' }),
    followUp: (user, lead, fields) => user.post('/follow-ups', { leadId: lead.id, type: 'call', note: '', ...fields }),
    openTasks: (lead) => admin.list(`/tasks?leadId=${lead.id}&done=false`),
    events: async (lead, type) =>
      (await admin.list(`/leads/${lead.id}/timeline`)).filter((event) => event.type === type),

    /** The audiences whose inbox has this notice about the lead. */
    async toldOf(lead, type) {
      const notices = db
        .selectFrom('notices')
        .select('audience')
        .where('leadId', '=', lead.id)
        .where('type', '=', type);
      return (await notices.orderBy('id').execute()).map(({ audience }) => audience.split(':')[0]);
    },

    /** Passes time with nobody's sign-in running out. */
    async wait(milliseconds) {
      await db
        .updateTable('signIns')
        .set({ expiresAt: new Date('2999-01-01') })
        .execute();
      await world.pass(milliseconds);
    },
  };
}
