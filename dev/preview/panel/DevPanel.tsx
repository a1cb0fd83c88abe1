/** The developer's view of what happens outside the phone. It shows in a wide window. */
export function DevPanel() {
  return <h1>Development</h1>;
}
