import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getData } from '@/api/client';
import type { PlaceSuggestion } from '@/domain/places/places';
import type { SuggestionForm } from '@/domain/places/suggestionForm';
import { useApi } from '@/hooks/useSession';

import { NEARBY_QUERY_KEYS } from './queryKeys';

const queryKey = NEARBY_QUERY_KEYS.suggestions;

/** The user's own suggestions that await review, newest first. */
export function useSuggestions(): readonly PlaceSuggestion[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => getData(api.GET('/places/suggestions', { signal })),
  });
  return data ?? [];
}

/** Shows a confirmed change at once, even if the refetch that follows it fails. */
function useSuggestionUpdate(): (id: string, suggestion?: PlaceSuggestion) => void {
  const queryClient = useQueryClient();
  return (id, suggestion) => {
    queryClient.setQueryData<PlaceSuggestion[]>(queryKey, (suggestions = []) => [
      ...(suggestion ? [suggestion] : []),
      ...suggestions.filter((other) => other.id !== id),
    ]);
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useSendSuggestion(): UseMutationResult<PlaceSuggestion, Error, SuggestionForm> {
  const api = useApi();
  const updateSuggestion = useSuggestionUpdate();
  return useMutation({
    mutationFn: (body) => getData(api.POST('/places/suggestions', { body })),
    onSuccess: (suggestion) => updateSuggestion(suggestion.id, suggestion),
  });
}

export function useWithdrawSuggestion(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const updateSuggestion = useSuggestionUpdate();
  return useMutation({
    mutationFn: (suggestionId) =>
      api.DELETE('/places/suggestions/{suggestionId}', { params: { path: { suggestionId } } }),
    onSuccess: (_, suggestionId) => updateSuggestion(suggestionId),
  });
}
