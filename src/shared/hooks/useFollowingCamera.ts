import { useEffect } from "react";
import { isWithin, MANITOBA } from "@/domain/geo/point";
import { frame } from "@/domain/geo/view";
import { isPlaced } from "@/domain/locating/banner";
import type { Fix } from "@/domain/locating/fix";
import { moveCamera, useMapState } from "@/shared/stores/map.store";
import { usePosition } from "@/shared/stores/position.store";

export const showFix = ({ point, accuracyM }: Fix, roomM = 0): void =>
  moveCamera(frame([point], Math.max(3000, roomM, 2 * accuracyM)));

/** Goes to the first position in Manitoba, with its borders in view, then keeps it from leaving the screen. */
export const useFollowingCamera = (): void =>
  useEffect(() => {
    let last: Fix | null = null;
    const follow = (): void => {
      const { reading } = usePosition.getState();
      const { view, overlay } = useMapState.getState();
      if (!isPlaced(reading) || reading.fix === last || overlay === "drawing")
        return;
      const { fix, verdict } = reading;
      if (!last && !isWithin(fix.point, MANITOBA)) return;
      if (!last) showFix(fix, 3 * verdict.nearest.distanceM);
      else if (isWithin(last.point, view) && !isWithin(fix.point, view))
        moveCamera({ centre: fix.point });
      last = fix;
    };
    follow();
    return usePosition.subscribe(follow);
  }, []);
