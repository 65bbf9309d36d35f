/** The layout draws the list. */
export default function ListRoute(): null {
  return null;
}
