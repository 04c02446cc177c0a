import type { LatLng } from '@loyalty/shared/rules/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { askForPosition, positionIfAllowed, type PositionResult } from '@/services/device/location';
import type { Camera } from '@/services/device/map/map.types';
import { useChosenCity } from '@/stores/discover';

export const ZOOM = { city: 12, street: 15, shop: 17 } as const;
const WHOLE_WORLD: Camera = { lat: 30, lng: 10, zoom: 1 };

/** Why the customer is being asked where to look. */
export type PlaceQuestion = 'unasked' | 'denied' | 'unavailable';

export interface MapCamera {
  target: Camera;
  question: PlaceQuestion | null;
  locating: boolean;
  moveTo(place: LatLng, zoom: number): void;
  chooseCity(place: LatLng, zoom: number): void;
  locate(): void;
  dismissQuestion(): void;
}

/** Where the map looks: at the remembered city or the customer's position, and otherwise it asks. */
export function useMapCamera(): MapCamera {
  const [opening] = useState(() => useChosenCity.getState().camera ?? WHOLE_WORLD);
  const [target, setTarget] = useState(opening);
  const [question, setQuestion] = useState<PlaceQuestion | null>(null);
  const [locating, setLocating] = useState(false);

  function moveTo({ lat, lng }: LatLng, zoom: number): void {
    setTarget({ lat, lng, zoom });
    setQuestion(null);
  }

  function follow(result: PositionResult | null): void {
    if (result?.status !== 'found') return setQuestion(result?.status ?? 'unasked');
    useChosenCity.setState({ camera: null });
    moveTo(result.position, ZOOM.street);
  }

  // A slow fix must not pull the map away from a place that was chosen meanwhile.
  const followFirstFix = useEffectEvent((result: PositionResult | null) => {
    if (target === WHOLE_WORLD) follow(result);
  });
  useEffect(() => void positionIfAllowed().then((result) => followFirstFix(result)), []);

  return {
    target,
    question,
    locating,
    moveTo,
    chooseCity({ lat, lng }, zoom) {
      useChosenCity.setState({ camera: { lat, lng, zoom } });
      moveTo({ lat, lng }, zoom);
    },
    locate() {
      setLocating(true);
      void askForPosition().then((result) => {
        setLocating(false);
        follow(result);
      });
    },
    dismissQuestion: () => setQuestion(null),
  };
}
