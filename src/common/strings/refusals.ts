/**
 * Refusals that a document can meet after a restore of the server or the phone. The server answers
 * with these words, and the app finds their translation by them.
 */
export const refusals = {
  unknownType: 'The server has no such document type',
  wrongQueue: 'This type of document does not go to that queue',
  unknownField: 'There is no such field',
  unknownOriginal: 'No document of yours has that id',
  cancelled: 'This request was cancelled.',
  pageDiffers: 'This is not the picture that the document was sent with.',
};
