import { createRegionProviders, createServices } from '../../src/services/createServices';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { FakeDirections } from './FakeDirections';
import { FakePlaceSearch } from './FakePlaceSearch';
import type { BundledRegionBytes } from './FakeRegionFileStore';

export type TestApp = ReturnType<typeof wireTestServices>;

/** The real services over `adapters`, not yet started. Without regions, the providers are fakes. */
export function wireTestServices(adapters: TestAdapters, usesRegions = false) {
  const fakeProviders = { directions: new FakeDirections(), placeSearch: new FakePlaceSearch() };
  const services = createServices(
    adapters,
    usesRegions ? createRegionProviders : () => fakeProviders,
  );
  return { adapters, services, ...fakeProviders };
}

/** A started, empty app past onboarding, with every permission granted. */
export async function createTestServices(regions: BundledRegionBytes[] = []): Promise<TestApp> {
  const app = wireTestServices(await createTestAdapters(regions), regions.length > 0);
  await app.services.startup.startApp();
  await app.services.settings.updateSettings({ hasCompletedOnboarding: true });
  return app;
}
