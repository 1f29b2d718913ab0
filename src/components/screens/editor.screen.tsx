import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Page } from "@/components/ui/page";
import { toast } from "@/components/ui/toast";
import { CoordinateInputs } from "@/components/widgets/coordinate-inputs";
import { DiscardSheet } from "@/components/widgets/discard-sheet";
import { describeSaveFailure } from "@/components/widgets/save-failure";
import { CategoryFields } from "@/components/widgets/waypoints/category-fields";
import { PhotoField } from "@/components/widgets/waypoints/photo-field";
import { TextEntry } from "@/components/widgets/waypoints/text-entry";
import { formSchema, toForm, type WaypointForm } from "@/domain/waypoints/form";
import type { ScreenProps } from "@/routers/routes";
import { useLeaveGuard } from "@/shared/hooks/useLeaveGuard";
import { saveDraft } from "@/shared/stores/draft.store";

export const EditorScreen = ({
  navigation,
  route: { params: draft },
}: ScreenProps<"Editor">) => {
  const { t } = useTranslation();
  const form = useForm<WaypointForm>({
    resolver: zodResolver(formSchema),
    defaultValues: draft.form ?? toForm(draft.seed),
  });
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const [saved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const guard = useLeaveGuard(!saved && (isDirty || draft.form !== undefined));

  // In an effect, so that the guard is down first.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const save = form.handleSubmit(async (values) => {
    try {
      await saveDraft(draft, values);
      toast(t("common.saved"));
      setSaved(true);
    } catch (error) {
      setFailure(describeSaveFailure(error));
    }
  });

  const problem =
    Object.keys(errors).length > 0 ? t("waypoints.notSaved") : failure;
  return (
    <FormProvider {...form}>
      <Page
        title={t(draft.seed.id ? "waypoints.edit" : "waypoints.new")}
        footer={
          <>
            {problem && <Notice tone="error">{problem}</Notice>}
            <Button
              tone="main"
              label={t("common.save")}
              disabled={isSubmitting || saved}
              onPress={save}
            />
          </>
        }
        sheet={
          guard.asking && (
            <DiscardSheet onConfirm={guard.leave} onClose={guard.stay} />
          )
        }
      >
        <TextEntry name="name" />
        <CategoryFields />
        <Controller
          control={form.control}
          name="coordinates"
          render={({ field }) => (
            <CoordinateInputs
              value={field.value}
              onChange={field.onChange}
              showErrors={isSubmitted}
            />
          )}
        />
        <TextEntry name="description" multiline />
        <PhotoField draft={draft} />
        <Button
          label={t("common.cancel")}
          onPress={() => navigation.goBack()}
        />
      </Page>
    </FormProvider>
  );
};
