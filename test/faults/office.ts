const PAT = { username: 'pat', displayName: 'Pat' };

/** What a clerk does, on whichever server is running now. */
export function clerkAt(server) {
  async function see(documentId) {
    await server.core.catalog.catchUp();
    return { documentId, revision: server.core.reviews.read(documentId).revision, clerk: PAT };
  }
  return {
    fix: async (id, values) => server.core.reviews.edit(await see(id), { values }),
    check: async (id) => server.core.reviews.check(await see(id)),
    void: async (id) => server.core.reviews.void(await see(id), 'Sent twice'),
    read: async (id) => see(id).then(() => server.core.reviews.read(id)),
    async askForRetake(id, note, page?) {
      await see(id);
      await server.core.requests.askForRetake(
        server.core.catalog.findById(id),
        { note, page },
        PAT,
      );
    },
    /** Asks the first user for the receipts of these charges, each of which is known by its merchant. */
    chase(...charges) {
      const [{ id: userId }] = server.core.users.list();
      const wanted = charges.map((charge) => ({ ...charge, userId, chargeId: charge.merchant }));
      return server.core.requests.askForReceipts(wanted, PAT);
    },
    withdraw: (chargeId) =>
      server.core.history.record(PAT, (add) =>
        server.core.requests.withdrawForCharge(add, chargeId),
      ),
    async findRequest(chargeId) {
      await server.core.catalog.catchUp();
      return server.core.requests.findForCharge(chargeId);
    },
  };
}

/** The draft that answers a clerk's request for the whole document. */
export async function startRetake({ server, app }, serverDocId) {
  await clerkAt(server).askForRetake(serverDocId, 'Blurred');
  await app.requests.refresh();
  return app.requests.startAnswer(app.requests.state.getState().requests[0]);
}
