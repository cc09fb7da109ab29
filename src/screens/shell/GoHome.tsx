import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function GoHome(): ReactElement {
  return <Redirect href="/" />;
}
