import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Photo } from "@/components/ui/photo";
import { KEPT_PHOTO, type WaypointForm } from "@/domain/waypoints/form";
import { usePhotoUri } from "@/shared/hooks/usePhotoUri";
import {
  CameraDenied,
  type PhotoSource,
} from "@/shared/services/photos/photo-picker";
import { type Draft, pickPhotoFor } from "@/shared/stores/draft.store";

interface PhotoFieldProps {
  draft: Draft;
}

export const PhotoField = ({ draft }: PhotoFieldProps) => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<WaypointForm>();
  const photo = useWatch({ control, name: "photo" });
  const keptUri = usePhotoUri(draft.seed.photoPath);
  const [failure, setFailure] = useState<string | null>(null);
  const set = (value: string | null): void =>
    setValue("photo", value, { shouldDirty: true });

  const pick = async (source: PhotoSource): Promise<void> => {
    setFailure(null);
    try {
      const picked = await pickPhotoFor(
        { ...draft, form: getValues() },
        source,
      );
      if (picked) set(picked);
    } catch (error) {
      setFailure(
        t(
          error instanceof CameraDenied
            ? "waypoints.cameraDenied"
            : "waypoints.photoFailed",
        ),
      );
    }
  };

  return (
    <>
      {photo && (
        <Photo
          uri={photo === KEPT_PHOTO ? keptUri : photo}
          label={t("waypoints.photo")}
        />
      )}
      {failure && <Notice tone="error">{failure}</Notice>}
      <Button label={t("waypoints.takePhoto")} onPress={() => pick("camera")} />
      <Button
        label={t("waypoints.choosePhoto")}
        onPress={() => pick("library")}
      />
      {photo && (
        <Button label={t("waypoints.removePhoto")} onPress={() => set(null)} />
      )}
    </>
  );
};
