import type { City } from '@loyalty/shared/contracts/cities';
import { MAX_SEARCH_LENGTH, type ListedBusiness } from '@loyalty/shared/contracts/discovery';
import type { LatLng } from '@loyalty/shared/rules/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { QueryState } from '@/components/feedback/QueryState';
import { Card, Column, EmptyState, ListRow, SearchField, SkeletonList } from '@/components/ui';
import { ZOOM, type MapCamera } from '@/hooks/discover/camera';
import { fetchSuggestions, useSuggestions } from '@/hooks/discover/suggestions';
import { useT } from '@/i18n';
import { openShop } from './open-shop';
import { ShopRow } from './ShopRow';

/** The keyboard takes most of the rest. */
const SHARE_OF_WINDOW = 0.42;

interface SuggestionListProps {
  text: string;
  shopsNear: LatLng | null;
  onCity: (city: City) => void;
  onShop: (shop: ListedBusiness) => void;
}

function SuggestionList({ text, shopsNear, onCity, onShop }: SuggestionListProps): ReactElement {
  const t = useT();
  const suggestions = useSuggestions(text, shopsNear);
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    <Card list>
      <ScrollView
        role="group"
        aria-label={t('discover.suggestions')}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
      >
        <QueryState query={suggestions} skeleton={<SkeletonList rows={1} />}>
          {({ shops, cities }) => (
            <>
              {shops.map((shop, index) => (
                <ShopRow key={shop.id} shop={shop} divided={index > 0} onPress={() => onShop(shop)} />
              ))}
              {cities.map((city, index) => (
                <ListRow
                  key={`${city.name} ${city.lat} ${city.lng}`}
                  title={city.name}
                  subtitle={[city.region, city.countryCode].filter(Boolean).join(', ')}
                  icon={MapPin}
                  tone="neutral"
                  divided={shops.length + index > 0}
                  onPress={() => onCity(city)}
                />
              ))}
              {shops.length + cities.length === 0 && (
                <EmptyState icon={SearchX} title={t('discover.noMatch')} hint={t('discover.noMatchHint')} />
              )}
            </>
          )}
        </QueryState>
      </ScrollView>
    </Card>
  );
}

interface PlaceSearchProps {
  placeholder: string;
  /** Null finds cities only. */
  shopsNear: LatLng | null;
  camera: MapCamera;
}

export function PlaceSearch({ placeholder, shopsNear, camera }: PlaceSearchProps): ReactElement {
  const [text, setText] = useState('');
  const typed = text.trim();

  function finish(): void {
    setText('');
    Keyboard.dismiss();
  }

  function showCity(city: City): void {
    finish();
    camera.chooseCity(city, ZOOM.city);
  }

  function showShop(shop: ListedBusiness): void {
    finish();
    camera.moveTo(shop.branch, ZOOM.shop);
    openShop(shop.id);
  }

  /** Enter goes to the best city, unless shops match too: then the customer picks. */
  async function submit(): Promise<void> {
    const found = typed ? await fetchSuggestions(typed, shopsNear) : null;
    if (found?.cities[0] && found.shops.length === 0) showCity(found.cities[0]);
  }

  return (
    <Column gap="sm">
      <SearchField
        placeholder={placeholder}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setText}
        onSubmitEditing={() => void submit()}
      />
      {typed !== '' && (
        <SuggestionList text={typed} shopsNear={shopsNear} onCity={showCity} onShop={showShop} />
      )}
    </Column>
  );
}
