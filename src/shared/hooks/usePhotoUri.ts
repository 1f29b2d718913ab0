import { useEffect, useState } from "react";
import { photoFiles } from "@/shared/services/photos/photo-files";

/** Where a stored photo can be shown from, once that is known. */
export const usePhotoUri = (name: string | undefined): string | undefined => {
  const [found, setFound] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    if (name)
      photoFiles.uriOf(name).then(
        (uri) => setFound({ name, uri }),
        () => setFound(undefined),
      );
  }, [name]);
  return found?.name === name ? found?.uri : undefined;
};
