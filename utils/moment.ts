/** moment with the app's languages and a ten-year range of time zone data. Import moment from here. */
import 'moment/locale/es';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

// Loading a locale also selects it.
moment.locale('en');

export { moment };
