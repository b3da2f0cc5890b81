import type { AndroidConfig, ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';

import withCurrentIntent from './withCurrentIntent';

type MainActivityConfig = ExportedConfigWithProps<AndroidConfig.Paths.ApplicationProjectFile>;

const MAIN_ACTIVITY = `import android.os.Bundle

class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents: string): Promise<string | undefined> {
  const { mods }: ExportedConfig = withCurrentIntent({ name: 'Wayside', slug: 'wayside' });
  const modConfig = { modRequest: {}, modResults: { contents } } as MainActivityConfig;
  return (await mods?.android?.mainActivity?.(modConfig))?.modResults.contents;
}

it('stores a new intent for Linking.getInitialURL', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(/fun onNewIntent.*\s+setIntent\(intent\)/);
});

it('clears the URI of a restored intent before React Native starts', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /fun onCreate[^]*intent\.data = null[^]*super\.onCreate/,
  );
});

it('changes nothing in a second prebuild', async () => {
  const expectedContents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(expectedContents ?? '')).toBe(expectedContents);
});

it('fails the prebuild when the template lacks an anchor', async () => {
  await expect(applyPlugin('class MainActivity')).rejects.toThrow('Failed to match');
});
