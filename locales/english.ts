import charts from './en/charts.json';
import findings from './en/findings.json';
import goals from './en/goals.json';
import history from './en/history.json';
import lead from './en/lead.json';
import settings from './en/settings.json';
import share from './en/share.json';
import summary from './en/summary.json';
import trends from './en/trends.json';

export default {...lead, charts, findings, goals, history, settings, share, summary, trends};
