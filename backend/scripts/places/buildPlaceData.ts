import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildRoadGraph } from './buildRoadGraph';
import { buildSearchData } from './buildSearchData';
import { classifySettlements, replaceSettlements } from './mergePlaces';
import { readAirports, readCuratedTowns, readPlacesInCities } from './readCuratedPlaces';
import { DATA_DIRECTORY } from './readCuratedRows';
import { readGeoNamesSettlements } from './readGeoNames';

const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'generated');

function writeGeneratedFile(name: string, rows: unknown[]): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.generated.json`), JSON.stringify(rows));
}

async function buildPlaceData(): Promise<void> {
  const curatedTowns = readCuratedTowns();
  const towns = replaceSettlements(readGeoNamesSettlements(), curatedTowns);
  const placesInCities = [...(await readAirports(towns)), ...readPlacesInCities(towns)];
  const localities = placesInCities.filter(({ placeType }) => placeType === 'locality');
  const otherPlaces = placesInCities.filter(({ placeType }) => placeType !== 'locality');
  const settlements = classifySettlements(replaceSettlements(towns, localities));

  const { places, placeTerms } = buildSearchData([...settlements, ...otherPlaces], curatedTowns);
  const roadGraph = buildRoadGraph(settlements);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeGeneratedFile('places', places);
  writeGeneratedFile('placeTerms', placeTerms);
  writeGeneratedFile('roadGraph', roadGraph);
  console.log(`Indexed ${places.length} places and ${roadGraph.length} road graph nodes`);
}

void buildPlaceData();
