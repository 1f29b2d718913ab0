import { useEffect, useRef, useState } from "react";
import { type Gpx, readGpx } from "@/domain/gpx/read-gpx";
import type { DefaultName } from "@/domain/gpx/to-records";
import { pickGpxFile } from "@/shared/services/gpx-picker";
import { importGpx } from "@/shared/stores/gpx-import";

export type ImportStage =
  | { step: "start" }
  | { step: "unreadable"; error: unknown }
  | { step: "reading" | "saving"; share: number }
  | { step: "preview"; name: string; gpx: Gpx; error?: unknown }
  | { step: "done"; gpx: Gpx };

export const useGpxImport = (defaultName: DefaultName) => {
  const [stage, setStage] = useState<ImportStage>({ step: "start" });
  const present = useRef(true);
  useEffect(() => {
    present.current = true;
    return () => void (present.current = false);
  }, []);

  /** Renders once for each whole percent. */
  const progress =
    (step: "reading" | "saving") =>
    (exact: number): void => {
      const share = Math.floor(exact * 100) / 100;
      setStage((now) =>
        now.step === step && now.share === share ? now : { step, share },
      );
    };

  const pick = async (): Promise<void> => {
    try {
      const file = await pickGpxFile();
      if (!file) return;
      progress("reading")(0);
      const gpx = await readGpx(file, (share) => {
        if (!present.current) throw new Error("The screen was left");
        progress("reading")(share);
      });
      setStage({ step: "preview", name: file.name, gpx });
    } catch (error) {
      setStage({ step: "unreadable", error });
    }
  };

  const confirm = async (): Promise<void> => {
    if (stage.step !== "preview") return;
    try {
      progress("saving")(0);
      await importGpx(stage.gpx, defaultName, progress("saving"));
      setStage({ step: "done", gpx: stage.gpx });
    } catch (error) {
      setStage({ ...stage, error });
    }
  };

  return { stage, pick, confirm };
};
