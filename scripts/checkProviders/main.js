import appConfig from '../../app.config';
import { createHttpClient } from '../../src/lib/httpClient';
import { checkProviders } from './checkProviders';

const { name, version, extra } = appConfig;

checkProviders({
  httpClient: createHttpClient(),
  config: {
    trafikverketApiKey: extra.trafikverketApiKey,
    marketsUrl: extra.marketsUrl,
    userAgent: `${name}/${version}`,
  },
  printLine: console.log,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
