/** Providers that exist only while a user is signed in. They remount when the user changes. */
export function SignedInProviders({ children }) {
  return children;
}
