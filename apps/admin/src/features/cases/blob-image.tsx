import { type ComponentProps, type ReactNode, useCallback } from 'react';

export function BlobImage({ blob, ...props }: { blob: Blob } & ComponentProps<'img'>): ReactNode {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={attachSource} {...props} />;
}
