import type { Subscription } from '@/services/subscription';

import { connectRpc, type MessageSocket } from './connectRpc';

type Callback = (...args: unknown[]) => unknown;
type ServiceMap = Record<string, Record<string, unknown>>;
/** Maps each member of each service to its value when that is a string, or to null for a method. */
type Manifest = Record<string, Record<string, string | null>>;
type Argument = { value: unknown } | { callbackId: number };

interface ServerFunctions {
  getManifest(): Manifest;
  callMethod(serviceName: string, methodName: string, args: Argument[]): unknown;
}

interface ClientFunctions {
  invokeCallback(callbackId: number, args: unknown[]): void;
}

function isEventName(name: string): boolean {
  return /^on[A-Z]/.test(name);
}

function mapValues<Value, Result>(
  object: Record<string, Value>,
  mapValue: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/** Serves `services` to `importServices`. Removing the result removes the client's listeners. */
export function exposeServices(socket: MessageSocket, services: object): Subscription {
  const serviceMap = services as ServiceMap;
  const subscriptions: Subscription[] = [];

  const decodeArgument = (argument: Argument): unknown =>
    'callbackId' in argument
      ? (...args: unknown[]) => void client.invokeCallback.asEvent(argument.callbackId, args)
      : argument.value;

  const client = connectRpc<ClientFunctions, ServerFunctions>(socket, {
    getManifest: () =>
      mapValues(serviceMap, (service) =>
        mapValues(service, (member) => (typeof member === 'string' ? member : null)),
      ),
    callMethod(serviceName, methodName, args) {
      const method = serviceMap[serviceName]?.[methodName] as Callback;
      const result = method(...args.map(decodeArgument));
      if (!isEventName(methodName)) {
        return result;
      }
      subscriptions.push(result as Subscription);
      return undefined;
    },
  });
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

/** Resolves to proxies of the exposed services. A function argument is called back remotely. */
export async function importServices<Services>(socket: MessageSocket): Promise<Services> {
  const callbacks = new Map<number, Callback>();
  let lastCallbackId = 0;
  const server = connectRpc<ServerFunctions, ClientFunctions>(socket, {
    invokeCallback: (callbackId, args) => void callbacks.get(callbackId)?.(...args),
  });

  function encodeArgument(value: unknown): Argument {
    if (typeof value !== 'function') {
      return { value };
    }
    callbacks.set(++lastCallbackId, value as Callback);
    return { callbackId: lastCallbackId };
  }

  function createMethod(serviceName: string, methodName: string) {
    return (...values: unknown[]) => {
      const args = values.map(encodeArgument);
      const releaseCallbacks = () =>
        args.forEach((arg) => 'callbackId' in arg && callbacks.delete(arg.callbackId));
      const result = server.callMethod(serviceName, methodName, args);
      return isEventName(methodName)
        ? { remove: releaseCallbacks }
        : result.finally(releaseCallbacks);
    };
  }

  return mapValues(await server.getManifest(), (members, serviceName) =>
    mapValues(members, (value, memberName) => value ?? createMethod(serviceName, memberName)),
  ) as Services;
}
