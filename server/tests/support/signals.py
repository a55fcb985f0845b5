from quotaline.core.redis import get_redis
from quotaline.events.signals import Signal, get_signal_channel
from quotaline.events.subscribers import authenticate_subscriber

END_MARKER = b"end"


def find_pull_modes(actors, write):
    """Run `write`, and return the pull mode of each actor that its signals address, by name."""
    subscribers = {name: authenticate_subscriber(actor.token) for name, actor in actors.items()}
    with get_redis().pubsub() as pubsub:
        pubsub.subscribe(get_signal_channel())
        pubsub.get_message(timeout=5)
        write()
        get_redis().publish(get_signal_channel(), END_MARKER)
        payloads = iter(lambda: pubsub.get_message(timeout=5)["data"], END_MARKER)
        signals = [Signal.model_validate_json(payload) for payload in payloads]
    for subscriber in subscribers.values():
        for signal in filter(subscriber.is_addressed_by, signals):
            subscriber.add_signal(signal)
    return {name: subscriber.pull_mode for name, subscriber in subscribers.items() if subscriber.pull_mode}
