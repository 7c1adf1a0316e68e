from procrastinate.contrib.django import app

from hazards.feeds.polling import poll_feed
from hazards.models import FeedName


@app.periodic(cron="*/5 * * * *")
@app.task(queueing_lock="poll_wildfires", priority=10)
def poll_wildfires(timestamp: int) -> None:
    poll_feed(FeedName.WILDFIRE)


@app.periodic(cron="*/2 * * * *")
@app.task(queueing_lock="poll_weather_alerts", priority=10)
def poll_weather_alerts(timestamp: int) -> None:
    poll_feed(FeedName.WEATHER)


@app.periodic(cron="*/5 * * * *")
@app.task(queueing_lock="poll_radar", priority=10)
def poll_radar(timestamp: int) -> None:
    poll_feed(FeedName.RADAR)
