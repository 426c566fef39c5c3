const ROAD_CLOSURE = {
  MessageType: 'Trafikmeddelande',
  MessageCode: 'Vägen avstängd',
  MessageCodeValue: 'roadClosed',
};
const LANE_CLOSURE = { MessageType: 'Trafikmeddelande', MessageCode: 'Körfältsavstängningar' };
const SLOW_TRAFFIC = { MessageType: 'Trafikmeddelande', MessageCode: 'Långsam kö' };
const ACCIDENT = { MessageType: 'Olycka', MessageCode: 'Olycka' };
const ROADWORKS = { MessageType: 'Vägarbete', MessageCode: 'Vägarbete' };

const createObstacle = (messageCode) => ({ MessageType: 'Hinder', MessageCode: messageCode });

/** `deviations` holds the distinct fields of each deviation, the cause first. */
const createReport = (deviations, severityCode, message) => ({ deviations, severityCode, message });

export const CURRENT_REPORTS = [
  createReport([ACCIDENT, LANE_CLOSURE], 4, 'Två personbilar. Ett körfält är blockerat.'),
  createReport([ACCIDENT], 2, 'Singelolycka. Fordonet står på vägrenen i väntan på bärgning.'),
  createReport([ACCIDENT, ROAD_CLOSURE], 5, 'En lastbil har vält. Trafiken leds om.'),
  createReport([createObstacle('Fordonshaveri')], 2, 'Stillastående lastbil i höger körfält.'),
  createReport([createObstacle('Fordonshaveri')], undefined, 'En personbil står på vägrenen.'),
  createReport([createObstacle('Djur på vägen')], undefined, 'Älgar rör sig nära körbanan.'),
  createReport([createObstacle('Föremål på vägen')], 2, 'Tappad last. Vägassistans är på väg.'),
  createReport([ROADWORKS, LANE_CLOSURE], 2, 'Mitträcket repareras. Ett körfält är öppet.'),
  createReport([createObstacle('Nedfallet träd')], 2, 'Ett träd ligger över halva körbanan.'),
  createReport([SLOW_TRAFFIC], 2, 'Tät trafik i båda riktningar.'),
  createReport([ROADWORKS], 1, 'Vägmärken och reflexstolpar byts ut.'),
  createReport([ROADWORKS], 1, 'Belysningen byts ut. Arbetsfordon i låg fart.'),
  createReport([ROADWORKS], 2, 'Akut lagning av hål i beläggningen. Kortare köer.'),
];

export const LONG_TERM_ROAD_REPORTS = [
  createReport([ROADWORKS, LANE_CLOSURE], 4, 'Bron renoveras. Ett körfält i varje riktning.'),
  createReport([ROADWORKS], 2, 'Nytt viltstängsel sätts upp. Sänkt hastighet förbi arbetet.'),
  createReport([ROADWORKS, LANE_CLOSURE], 2, 'Trafikplatsen byggs om. Smalare körfält.'),
  createReport([ROADWORKS], 1, 'Dikning och byte av vägtrummor på vardagar.'),
];

export const LONG_TERM_STREET_REPORTS = [
  createReport([ROADWORKS, ROAD_CLOSURE], 5, 'Vattenledningar byts. Gående kan passera.'),
  createReport([ROADWORKS], 2, 'Ny cykelbana anläggs. Begränsad framkomlighet.'),
  createReport([ROADWORKS, LANE_CLOSURE], 4, 'Fjärrvärmearbete. Trafiken regleras med signal.'),
];

export const STREET_NAMES = [
  'Storgatan',
  'Järnvägsgatan',
  'Kungsgatan',
  'Industrivägen',
  'Ringvägen',
  'Skolgatan',
  'Södra infarten',
];

/** Main roads as the municipalities that they pass, in order. */
export const MUNICIPALITIES_BY_ROAD = {
  E4: 'Helsingborg Örkelljunga Markaryd Ljungby Värnamo Jönköping Ödeshög Mjölby Linköping Norrköping Nyköping Södertälje Stockholm Sollentuna Knivsta Uppsala Tierp Gävle Söderhamn Hudiksvall Sundsvall Härnösand Örnsköldsvik Umeå Skellefteå Piteå Luleå Kalix Haparanda',
  E6: 'Trelleborg Malmö Landskrona Helsingborg Ängelholm Halmstad Falkenberg Varberg Kungsbacka Mölndal Göteborg Kungälv Uddevalla Munkedal Strömstad',
  E10: 'Överkalix Gällivare Kiruna',
  E14: 'Sundsvall Ånge Bräcke Östersund Krokom Åre',
  E18: 'Årjäng Grums Karlstad Kristinehamn Karlskoga Örebro Arboga Köping Västerås Enköping Järfälla Täby Norrtälje',
  E20: 'Partille Lerum Alingsås Vårgårda Skara Mariestad Laxå Kumla Örebro Kungsör Eskilstuna Strängnäs Södertälje',
  E22: 'Malmö Lund Hörby Kristianstad Sölvesborg Karlshamn Ronneby Karlskrona Kalmar Oskarshamn Västervik Söderköping Norrköping',
  E45: 'Göteborg Ale Trollhättan Mellerud Åmål Säffle Sunne Torsby Mora Härjedalen Östersund Strömsund',
  'Väg 25': 'Halmstad Ljungby Alvesta Växjö Nybro Kalmar',
  'Väg 40': 'Härryda Bollebygd Borås Ulricehamn Jönköping Nässjö Eksjö Vimmerby',
  'Väg 70': 'Enköping Sala Avesta Hedemora Borlänge Leksand Rättvik Mora',
  'Väg 84': 'Hudiksvall Ljusdal Härjedalen',
};
