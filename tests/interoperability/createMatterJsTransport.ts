import { InteractionClientMessenger } from '@matter/main/protocol';
import { createRefusal } from '../../dev/fakes/createRefusal';
import { formatAttributePath } from '../../src/matter/attributes';
import { decodeTlvValue, encodeTlvValue } from './tlvValues';

const SUCCESS_STATUS = 0;
const REQUEST_FIELDS = {
  suppressResponse: false,
  timedRequest: false,
  interactionModelRevision: 12,
};

function assertSuccess({ status, clusterStatus }) {
  if (status !== SUCCESS_STATUS) throw createRefusal(status, clusterStatus);
}

async function readAttributes(messenger, path) {
  await messenger.sendReadRequest({
    ...REQUEST_FIELDS,
    attributeRequests: [path],
    isFabricFiltered: true,
  });
  const attributes = {};
  for await (const { attributeReports = [] } of messenger.readDataReports()) {
    for (const report of attributeReports.flatMap(({ attributeData }) => attributeData ?? [])) {
      const key = formatAttributePath(report.path);
      // A null list index appends one item to a list that was split over several reports.
      if (report.path.listIndex === null) attributes[key].push(decodeTlvValue(report.data));
      else attributes[key] = decodeTlvValue(report.data);
    }
  }
  return attributes;
}

async function writeAttribute(messenger, path, value) {
  const writeRequests = [{ path, data: encodeTlvValue(value) }];
  const { writeResponses } = await messenger.sendWriteCommand({ ...REQUEST_FIELDS, writeRequests });
  assertSuccess(writeResponses[0].status);
}

async function invokeCommand(messenger, commandPath, fields) {
  const commandFields = encodeTlvValue({ type: 'structure', value: fields });
  const invokeRequests = [{ commandPath, commandFields }];
  const response = await messenger.sendInvokeCommand({ ...REQUEST_FIELDS, invokeRequests });
  // A command that answers with data has no status.
  const [{ status: commandStatus }] = response.invokeResponses;
  if (commandStatus) assertSuccess(commandStatus.status);
}

/** The Matter calls of a `HomeTransport`, over a secure session with one commissioned node. */
export function createMatterJsTransport(accessoryId, exchangeProvider) {
  function bindToExchange(sendRequest) {
    return async (_accessoryId, ...requestArguments) => {
      const messenger = await InteractionClientMessenger.create(exchangeProvider);
      try {
        return await sendRequest(messenger, ...requestArguments);
      } finally {
        await messenger.close();
      }
    };
  }

  return {
    listAccessories: async () => [{ id: accessoryId, isMatter: true, isBridged: false }],
    readAttributes: bindToExchange(readAttributes),
    writeAttribute: bindToExchange(writeAttribute),
    invokeCommand: bindToExchange(invokeCommand),
  };
}
