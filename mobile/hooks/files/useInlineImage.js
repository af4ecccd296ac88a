import { useQuery } from '@tanstack/react-query';

import { inlineImage } from '../../utils/inlineImage';

/** A stored picture for a printed page, which goes without it if this fails. */
export const useInlineImage = (url) =>
  useQuery({
    queryKey: ['media', url],
    queryFn: () => inlineImage(url),
    enabled: Boolean(url),
    retry: false,
  });
