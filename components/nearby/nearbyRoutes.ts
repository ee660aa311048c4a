import { router } from 'expo-router';

/** `city` prefills the form. */
export function openSuggestionForm(city: string): void {
  router.navigate({ pathname: '/nearby/suggest', params: { city } });
}
