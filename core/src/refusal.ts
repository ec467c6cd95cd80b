/** Something that the product declines to do. The message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}
