import backup from './backup.json';
import charts from './charts.json';
import common from './common.json';
import findings from './findings.json';
import format from './format.json';
import goals from './goals.json';
import history from './history.json';
import intonation from './intonation.json';
import live from './live.json';
import notices from './notices.json';
import passages from './passages.json';
import permission from './permission.json';
import screens from './screens.json';
import settings from './settings.json';
import share from './share.json';
import summary from './summary.json';
import trends from './trends.json';

export default {
  backup,
  charts,
  common,
  findings,
  format,
  goals,
  history,
  intonation,
  live,
  notices,
  passages,
  permission,
  screens,
  settings,
  share,
  summary,
  trends,
};
