/** By the protocol's `reason`: what a document can meet after a restore of the server or the phone. */
export const refusals = {
  request_cancelled: 'This request was cancelled.',
  page_differs: 'This is not the picture that the document was sent with.',
};
