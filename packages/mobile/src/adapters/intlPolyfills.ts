// @date-fns/tz reads offsets through `timeZoneName: "longOffset"`, which Hermes lacks. Of what the
// DateTimeFormat polyfill requires, Hermes has getCanonicalLocales and NumberFormat, but no Locale.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-golden-tz.js";
