from django.urls import path

from live_shares.views import show_follower_page

urlpatterns = [path("follow/<slug:token>/", show_follower_page, name="follow")]
