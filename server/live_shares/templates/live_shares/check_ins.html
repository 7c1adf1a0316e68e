{% load follower_page %}
<section class="card">
  {% if position %}
    <div>
      <div class="row">
        <h2>Last position</h2>
        <strong>{{ position.located_at|format_elapsed|capfirst }} ago</strong>
      </div>
      <p class="secondary">{{ position.located_at|render_time }}, by {% if position.check_in.source == "phone" %}phone{% else %}satellite messenger{% endif %}</p>
    </div>
    <div class="row coordinates">
      <strong id="coordinates">{{ position.coordinates }}</strong>
      <button id="copy" hidden>Copy</button>
    </div>
    {% if position.accuracy_miles %}<p class="caution-text">This position is approximate, to within {{ position.accuracy_miles }} mi.</p>{% endif %}
    {% if position.route_text %}<p>{{ position.route_text }}.</p>{% endif %}
  {% else %}
    <h2>No position yet</h2>
  {% endif %}
  {% if is_messenger_unchecked %}
    <p class="caution-text">We couldn’t check the satellite messenger, so its messages may be missing.</p>
  {% endif %}
  <ol class="timeline">
    <li class="expected{% if is_overdue %} danger-text{% endif %}"><strong>Expected back</strong>{{ share.expected_return|render_time }}</li>
    {% for check_in in check_ins %}
      <li{% if check_in.kind == "sos" or check_in.kind == "help" %} class="danger-text"{% endif %}>
        <span>
          {% if check_in.kind != "check_in" or not check_in.message %}{{ check_in.get_kind_display }}{% endif %}
          {% if check_in.message %}“{{ check_in.message }}”{% endif %}
          {% if not check_in.point %}<span class="secondary">(no position)</span>{% endif %}
        </span>
        {{ check_in.created_at|render_time }}
      </li>
    {% endfor %}
    {% if unlisted_check_in_count %}<li><span>{{ unlisted_check_in_count }} earlier check-in{{ unlisted_check_in_count|pluralize }}</span></li>{% endif %}
    <li><span>Started sharing</span>{{ share.created_at|render_time }}</li>
  </ol>
  {% if share.place %}<p class="secondary">Planned route: {{ share.title }}{% if share.place.area_name %}, {{ share.place.area_name }}{% endif %}{% if share.place.state_code %}, {{ share.place.state_code }}{% endif %}.{% if share.place.trail.trailhead_name %} Trailhead: {{ share.place.trail.trailhead_name }}.{% endif %}</p>{% endif %}
</section>
