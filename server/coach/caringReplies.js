const CARING_TEXTS = {
  medical:
    "This could need medical help straight away. Please call your local emergency number now, and don't wait to see if it passes. If anyone is nearby, ask them to stay.",
  self_harm:
    "I'm glad you told me. Whether this is about you or someone you care about, it deserves a real person, and you don't have to carry it alone. Please call a crisis line now, or your local emergency number if anyone is in danger. If you can, ask someone you trust to be with you.",
};

/** The fixed reply that goes with the helpline card when the model has no part in it. */
export function caringReply(crisis) {
  return { crisis, interrupted: false, text: CARING_TEXTS[crisis] };
}
