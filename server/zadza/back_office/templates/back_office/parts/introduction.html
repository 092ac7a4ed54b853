<p class="mb-4">{{ cl.model_admin.introduction }}</p>
